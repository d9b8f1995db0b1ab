import { useApiQuery } from './useApi';

export const useClinicContact = () => useApiQuery('GET /clinic');
