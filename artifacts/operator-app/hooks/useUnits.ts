import { useAuth } from '@/context/AuthContext';
import { unitFormats, type UnitFormats } from '@/utils/units';

/** Formatters in the units that the user chose in Settings. */
export function useUnits(): UnitFormats {
  return unitFormats[useAuth().user.units];
}
