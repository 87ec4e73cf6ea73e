import type {Language} from '../types/entities';

export interface DateLocale {
  months: string[];
  monthsShort: string[];
  /** Starts on Sunday. */
  weekdays: string[];
  weekdaysShort: string[];
}

// moment's own Tamil locale prints Tamil numerals, which few users read, and has no short months.
export const DATE_LOCALES: Record<Language, DateLocale> = {
  en: {
    months:
      'January February March April May June July August September October November December'.split(
        ' ',
      ),
    monthsShort: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(
      ' ',
    ),
    weekdaysShort: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  },
  ml: {
    months:
      'ജനുവരി ഫെബ്രുവരി മാർച്ച് ഏപ്രിൽ മേയ് ജൂൺ ജൂലൈ ഓഗസ്റ്റ് സെപ്റ്റംബർ ഒക്ടോബർ നവംബർ ഡിസംബർ'.split(
        ' ',
      ),
    monthsShort: 'ജനു ഫെബ്രു മാർ ഏപ്രി മേയ് ജൂൺ ജൂലൈ ഓഗ സെപ്റ്റം ഒക്ടോ നവം ഡിസം'.split(
      ' ',
    ),
    weekdays: 'ഞായറാഴ്ച തിങ്കളാഴ്ച ചൊവ്വാഴ്ച ബുധനാഴ്ച വ്യാഴാഴ്ച വെള്ളിയാഴ്ച ശനിയാഴ്ച'.split(
      ' ',
    ),
    weekdaysShort: 'ഞാ തി ചൊ ബു വ്യാ വെ ശ'.split(' '),
  },
  ta: {
    months:
      'ஜனவரி பிப்ரவரி மார்ச் ஏப்ரல் மே ஜூன் ஜூலை ஆகஸ்ட் செப்டம்பர் அக்டோபர் நவம்பர் டிசம்பர்'.split(
        ' ',
      ),
    monthsShort: 'ஜன பிப் மார் ஏப் மே ஜூன் ஜூலை ஆக செப் அக் நவ டிச'.split(' '),
    weekdays: 'ஞாயிறு திங்கள் செவ்வாய் புதன் வியாழன் வெள்ளி சனி'.split(' '),
    weekdaysShort: 'ஞா தி செ பு வி வெ ச'.split(' '),
  },
};
