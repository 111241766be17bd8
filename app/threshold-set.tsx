export { SetEditorScreen as default } from '@/features/thresholds/set-editor-screen';
