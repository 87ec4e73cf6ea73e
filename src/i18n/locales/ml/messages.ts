import type {Locale} from '../../types';

export const messages: Locale['messages'] = {
  title: 'മെസേജുകൾ',
  empty: 'ഈ ലോട്ടിന് മെസേജൊന്നും അയച്ചിട്ടില്ല.',
  preview: {
    push: '{{name}}: ആപ്പ് അറിയിപ്പ് അയയ്ക്കും.',
    whatsapp: '{{name}}: WhatsApp മെസേജ് അയയ്ക്കും.',
    sms: '{{name}}: SMS അയയ്ക്കും.',
    none: '{{name}}: മെസേജ് അയയ്ക്കില്ല.',
  },
  statuses: {
    queued: 'ക്യൂവിൽ: {{time}}',
    sent: 'അയച്ചു: {{time}}',
    cancelled: 'റദ്ദാക്കി: {{time}}',
  },
  awaitingSync: 'ഫോൺ സിങ്ക് ആയ ശേഷം അയയ്ക്കും',
  retrying: 'വീണ്ടും ശ്രമിക്കുന്നു · ഇതുവരെ {{attemptCount}} തവണ',
  sentAfter: '{{attemptCount}} ശ്രമം വേണ്ടിവന്നു',
  failed: 'അയയ്ക്കാനായില്ല',
  failedAfter_one: '{{count}} തവണ ശ്രമിച്ചു, പോയില്ല',
  failedAfter_other: '{{count}} തവണ ശ്രമിച്ചിട്ടും പോയില്ല',
  notDelivered: 'എത്തിയില്ല',
  causes: {
    gateway_refused: 'മെസേജ് സർവീസ് ഇത് സ്വീകരിച്ചില്ല.',
    undeliverable: 'മെസേജ് കസ്റ്റമറുടെ ഫോണിൽ എത്തിയില്ല.',
    not_acknowledged: 'കസ്റ്റമറുടെ ആപ്പ് അറിയിപ്പ് കാണിച്ചില്ല.',
    daily_limit_reached: 'ഒരു ദിവസത്തെ മെസേജ് പരിധി കഴിഞ്ഞു.',
    no_usable_channel: 'ഈ കസ്റ്റമർക്ക് മെസേജ് അയയ്ക്കാനുള്ള ഒരു വഴിയും ഓണല്ല.',
    cancelled: 'ഇത് അയയ്ക്കേണ്ട ആവശ്യമില്ലാതായി.',
  },
  resend: 'വീണ്ടും അയയ്ക്കുക',
  resendQueued: 'മെസേജ് വീണ്ടും അയയ്ക്കും',
  sendFromDevice: 'ഈ ഫോൺ വഴി അയയ്ക്കുക',
  appUnavailable: 'ഈ ഫോണിൽ {{channel}} തുറക്കാനായില്ല.',
};
