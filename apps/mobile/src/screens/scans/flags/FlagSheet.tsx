import type { Flag, Scan } from '@evenhand/api';
import { Sheet } from '../../../components';
import { FlagDetails } from './FlagDetails';

type FlagSheetProps = { scan: Scan; flag: Flag; onClose: () => void };

export const FlagSheet = ({ scan, flag, onClose }: FlagSheetProps) => (
  <Sheet visible title={flag.title} onClose={onClose}>
    <FlagDetails scan={scan} flag={flag} onLeave={onClose} />
  </Sheet>
);
