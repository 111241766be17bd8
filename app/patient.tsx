export { PatientScreen as default } from '@/features/patient/patient-screen';
