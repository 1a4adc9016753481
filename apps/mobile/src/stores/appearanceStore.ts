import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from '../services/phoneStorage';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearanceStore = create(
  persist<{ appearance: Appearance }>(() => ({ appearance: 'system' }), keptAs('appearance')),
);
