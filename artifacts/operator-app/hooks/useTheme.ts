import { theme, type Theme } from '@/constants/theme';

export function useTheme(): Theme {
  return theme;
}
