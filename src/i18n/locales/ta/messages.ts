import type {Locale} from '../../types';

export const messages: Locale['messages'] = {
  title: 'செய்திகள்',
  empty: 'இந்த லாட் பற்றிச் செய்தி எதுவும் அனுப்பவில்லை.',
  preview: {
    push: '{{name}} அவர்களுக்கு ஆப் அறிவிப்பு போகும்.',
    whatsapp: '{{name}} அவர்களுக்கு WhatsApp செய்தி போகும்.',
    sms: '{{name}} அவர்களுக்கு SMS போகும்.',
    none: '{{name}} அவர்களுக்குச் செய்தி போகாது.',
  },
  statuses: {
    queued: 'வரிசையில்: {{time}}',
    sent: 'அனுப்பியது: {{time}}',
    cancelled: 'ரத்து: {{time}}',
  },
  awaitingSync: 'போன் சிங்க் ஆனதும் போகும்',
  retrying: 'மீண்டும் முயல்கிறது · இதுவரை {{attemptCount}} முறை',
  sentAfter: '{{attemptCount}} முயற்சிகளில் சென்றது',
  failed: 'போகவில்லை',
  failedAfter_one: '{{count}} முறை முயன்றும் போகவில்லை',
  failedAfter_other: '{{count}} முறை முயன்றும் போகவில்லை',
  notDelivered: 'சேரவில்லை',
  causes: {
    gateway_refused: 'செய்திச் சேவை இதை ஏற்கவில்லை.',
    undeliverable: 'செய்தி கஸ்டமரின் போனுக்குச் சேரவில்லை.',
    not_acknowledged: 'கஸ்டமரின் ஆப் அறிவிப்பைக் காட்டவில்லை.',
    daily_limit_reached: 'ஒரு நாளுக்கான செய்தி வரம்பு முடிந்தது.',
    no_usable_channel: 'இந்த கஸ்டமருக்குச் செய்தி அனுப்ப எந்த வழியும் ஆன் இல்லை.',
    cancelled: 'இதை அனுப்பத் தேவை இல்லாமல் போனது.',
  },
  resend: 'மீண்டும் அனுப்பு',
  resendQueued: 'செய்தி மீண்டும் அனுப்பப்படும்',
  sendFromDevice: 'இந்த போன் வழி அனுப்பு',
  appUnavailable: 'இந்த போனில் {{channel}} திறக்க முடியவில்லை.',
};
