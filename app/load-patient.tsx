export { LoadPatientScreen as default } from '@/features/load-patient/load-patient-screen';
