export { FormulasScreen as default } from '@/features/formulas/formulas-screen';
