import type {Locale} from '../../types';

export const portal: Locale['portal'] = {
  balance: {
    owes: 'നിങ്ങൾ അടയ്ക്കാനുള്ളത്',
    credit: 'നിങ്ങൾ അധികം അടച്ചത്',
    settled: 'ഒന്നും അടയ്ക്കാനില്ല',
  },
  lots: {
    nextStage: 'അടുത്ത ഘട്ടം: {{stage}}',
    emptyTitle: 'ഇതുവരെ ലോട്ടുകളില്ല',
    emptyMessage: '{{facility}}-ൽ ഏലക്ക നൽകുമ്പോൾ വിവരങ്ങൾ ഇവിടെ കാണാം.',
  },
  statement: {
    balance: {owes: 'അടയ്ക്കാനുള്ളത്', credit: 'അധികം അടച്ചത്', settled: 'ബാക്കിയില്ല'},
    share: 'കണക്ക് അയയ്ക്കുക',
    emptyMessage: 'പഴയ എൻട്രികൾ കാണാൻ തീയതി മാറ്റുക.',
  },
};
