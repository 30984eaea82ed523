import { skipToken, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { DirectoryContext } from '../context/DirectoryContext';
import { BUNDLED_EMERGENCY_NUMBERS } from '../directory/bundled.generated';
import { listNationalContacts } from '../directory/contacts';
import { selectEmergencyNumbers, type EmergencyNumber } from '../directory/emergencyNumbers';
import { DIRECTORY_QUERY_KEY } from './useDirectoryQuery';

/** Police, fire and ambulance: as last synced, or as bundled where the database cannot say. */
export function useEmergencyNumbers(): EmergencyNumber[] {
  const database = useContext(DirectoryContext);
  const { data: syncedNumbers } = useQuery({
    queryKey: [DIRECTORY_QUERY_KEY, 'emergencyNumbers'],
    queryFn: database
      ? async () => selectEmergencyNumbers(await listNationalContacts(database))
      : skipToken,
  });
  return BUNDLED_EMERGENCY_NUMBERS.map(
    (bundled) =>
      syncedNumbers?.find(({ categoryId }) => categoryId === bundled.categoryId) ?? bundled,
  );
}
