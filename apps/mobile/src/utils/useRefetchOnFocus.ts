import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Tabs and covered screens stay mounted, so coming back to one does not refresh it by itself. */
export const useRefetchOnFocus = ({ refetch }: { refetch: (options: RefetchOptions) => unknown }) =>
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
