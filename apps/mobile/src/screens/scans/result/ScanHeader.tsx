import type { Scan } from '@evenhand/api';
import { useState } from 'react';
import { IconButton, MenuGroup, MenuRow, PlainHeader, Sheet } from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import { useCaseFile } from '../../../services/sync/useRecords';
import { revisionParamsOf } from '../changes/CheckRevisionCard';
import { describeScan } from '../ScanRow';
import { useDeleteScan } from '../useDeleteScan';
import { CaseChooser } from './CaseChooser';
import { RenameForm } from './RenameForm';

const SHEET_TITLES = { menu: 'This scan', rename: 'Rename', case: 'Save to a case' };

export const ScanHeader = ({ scan }: { scan: Scan }) => {
  const navigation = useAppNavigation();
  const itsCase = useCaseFile(scan.caseId ?? undefined).data?.case;
  const deleteScan = useDeleteScan(scan, () => navigation.goBack());
  // One sheet changes its content, since iOS will not open a second while the first is closing.
  const [shown, setShown] = useState<keyof typeof SHEET_TITLES | null>(null);
  const close = () => setShown(null);
  const closeAnd = (action: () => unknown) => () => {
    close();
    action();
  };

  return (
    <>
      <PlainHeader
        title={scan.title}
        caption={describeScan(scan)}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            onPress={() => setShown('menu')}
          />
        }
      />
      {shown && (
        <Sheet visible title={SHEET_TITLES[shown]} onClose={close}>
          {shown === 'rename' && <RenameForm scan={scan} onDone={close} />}
          {shown === 'case' && <CaseChooser scan={scan} onDone={close} />}
          {shown === 'menu' && (
            <MenuGroup>
              {scan.status === 'done' && (
                <MenuRow
                  icon="git-compare-outline"
                  label="Check the revision"
                  caption="Compare a new version with this one"
                  onPress={closeAnd(() =>
                    navigation.navigate('ScanCapture', revisionParamsOf(scan)),
                  )}
                />
              )}
              <MenuRow
                icon="briefcase-outline"
                label={itsCase ? 'Move to another case' : 'Save to a case'}
                caption={itsCase && `Now in “${itsCase.title}”`}
                onPress={() => setShown('case')}
              />
              <MenuRow icon="pencil-outline" label="Rename" onPress={() => setShown('rename')} />
              <MenuRow
                icon="trash-outline"
                tone="red"
                label="Delete scan"
                onPress={closeAnd(deleteScan)}
              />
            </MenuGroup>
          )}
        </Sheet>
      )}
    </>
  );
};
