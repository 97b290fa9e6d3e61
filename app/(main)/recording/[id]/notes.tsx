export { NotesTab as default } from '@/components/detail/notes/NotesTab';
