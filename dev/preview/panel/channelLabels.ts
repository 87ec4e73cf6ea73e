export const CHANNEL_LABELS = {sms: 'SMS', whatsapp: 'WhatsApp', push: 'Push'};
