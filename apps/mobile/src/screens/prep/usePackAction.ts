import type { PrepAction } from '@evenhand/api';
import { Linking } from 'react-native';
import { useAppNavigation, type PackView } from '../../navigation/routes';
import { fileOf } from '../../services/sync/caseFiles';
import { useServices } from '../../services/useServices';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { saveProposed } from '../cases/followCase';
import { usePack } from './PackProvider';

const ICONS = {
  wizard: 'document-text-outline',
  save_deadline: 'notifications-outline',
  edit_case: 'create-outline',
  link: 'open-outline',
} as const;

/** Items that are done in another part of the pack. */
const VIEW_LINKS: Partial<Record<string, { view: PackView; label: string }>> = {
  'list-exhibits': { view: 'evidence', label: 'Open my exhibit list' },
  'practice-outline': { view: 'outline', label: 'Open my outline' },
};

/** Turns an action of the pack into what a button needs, or into undefined where there is none. */
export const usePackAction = () => {
  const navigation = useAppNavigation();
  const { sync } = useServices();
  const { file, pack } = usePack();
  const caseId = file.case.id;

  const run = (action: PrepAction) => {
    switch (action.type) {
      case 'wizard':
        return navigation.navigate('DocumentWizard', { caseId, templateKind: action.templateKind });
      case 'edit_case':
        return navigation.navigate('CaseEditor', { caseId, field: action.field });
      case 'link':
        return Linking.openURL(action.url).catch(showErrorToast);
      case 'save_deadline': {
        const { title, dueAt } = action.deadline;
        const isSaved = fileOf(sync.read(), caseId)?.deadlines.some(
          (saved) => saved.title === title && saved.dueAt === dueAt,
        );
        if (!isSaved)
          saveProposed(
            sync,
            file,
            action.deadline,
            pack.timeline.find((event) => event.action === action),
          );
        return showToast('Saved to your deadlines');
      }
    }
  };

  return ({ id, action }: { id: string; action: PrepAction | null }) => {
    if (action)
      return { label: action.label, icon: ICONS[action.type], onPress: () => run(action) };
    const link = VIEW_LINKS[id];
    return (
      link &&
      ({
        label: link.label,
        icon: 'arrow-forward',
        onPress: () => navigation.navigate('PrepPack', { caseId, view: link.view }),
      } as const)
    );
  };
};

export const usePrintButton = (caseId: string) => {
  const navigation = useAppNavigation();
  return {
    label: 'Print as PDF',
    icon: 'print-outline',
    onPress: () => navigation.navigate('DocumentWizard', { caseId, templateKind: 'prep_pack' }),
  } as const;
};
