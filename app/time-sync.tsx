export { TimeSyncScreen as default } from '@/features/time-sync/time-sync-screen';
