import { ChoiceField } from '../../components';
import { JUDGMENT_LABELS, JUDGMENT_QUESTION } from '../../constants/cases';
import { useServices } from '../../services/useServices';
import { optionsOf } from '../../utils/options';
import { saveCase } from '../cases/saveCase';
import { usePack } from './PackProvider';

export const JudgmentQuestion = () => {
  const { sync } = useServices();
  const { file } = usePack();
  return (
    <ChoiceField
      label={JUDGMENT_QUESTION}
      options={optionsOf(JUDGMENT_LABELS)}
      value={file.case.judgment}
      onChange={(judgment) => saveCase(sync, { ...file.case, judgment })}
    />
  );
};
