import type { Paper } from '@evenhand/api';
import { courtsOf } from '@evenhand/law';

export const courtNameOf = ({ state, court }: Pick<Paper, 'state' | 'court'>) =>
  state && courtsOf(state).find(({ key }) => key === court && key !== 'unknown')?.name;
