import type { ChatLink } from '@evenhand/api';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { showErrorToast } from '../../stores/toastStore';
import { usePaywall } from '../billing/usePaywall';

/** Opens an answer's links. In the general thread, one that needs a case waits for a choice of case. */
export const useChatLinks = (threadCaseId?: string) => {
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const [waiting, setWaiting] = useState<ChatLink | null>(null);

  const openInCase = (link: ChatLink, caseId: string) => {
    setWaiting(null);
    if (link.type === 'wizard')
      navigation.navigate('DocumentWizard', { caseId, templateKind: link.templateKind });
    else if (link.type === 'prep_pack') navigation.navigate('PrepPack', { caseId });
    else navigation.navigate('CaseDetail', { caseId }, { pop: true });
  };

  const open = (link: ChatLink) => {
    switch (link.type) {
      case 'link':
        return void Linking.openURL(link.url).catch(showErrorToast);
      case 'scan':
        return navigation.navigate('ScanResult', { scanId: link.scanId });
      case 'new_scan':
        return navigation.navigate('ScanCapture', { caseId: threadCaseId });
      case 'new_case':
        return navigation.navigate('CaseEditor');
      case 'papers':
        return navigation.navigate('PaperCapture', { caseId: threadCaseId });
      case 'plans':
        return openPaywall('account');
      case 'account':
        return navigation.navigate('Home', { screen: 'Account' }, { pop: true });
      default:
        return threadCaseId ? openInCase(link, threadCaseId) : setWaiting(link);
    }
  };

  return { open, openInCase, waiting, stopWaiting: () => setWaiting(null) };
};
