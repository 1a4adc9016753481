import type { Paper } from '@evenhand/api';
import { AppText, Button } from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import type { CaseFile } from '../../../services/sync/caseFiles';
import { mayBeAnotherSuit } from './mayBeAnotherSuit';

type CaseChoiceProps = { paper: Paper; file: CaseFile; onStartCase: () => void };

/** The main button is the one that cannot cost a lawsuit its deadline. */
export const CaseChoice = ({ paper, file, onStartCase }: CaseChoiceProps) => {
  const navigation = useAppNavigation();
  const { id: caseId, title } = file.case;
  const fill = () => navigation.navigate('FillCase', { caseId, paper });

  return mayBeAnotherSuit(paper, file) ? (
    <>
      <AppText variant="caption" color="soft" align="center" numberOfLines={2}>
        This may not belong to your case: {title}
      </AppText>
      <Button label="Start a new case" onPress={onStartCase} />
      <Button label="Fill in that case instead" kind="text" size="small" onPress={fill} />
    </>
  ) : (
    <>
      <AppText variant="caption" color="soft" align="center" numberOfLines={1}>
        Your case: {title}
      </AppText>
      <Button label="Fill in this case" onPress={fill} />
      <Button label="Start a new case instead" kind="text" size="small" onPress={onStartCase} />
    </>
  );
};
