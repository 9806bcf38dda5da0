export { MemosScreen as default } from '@/screens/notes/NoteListScreen';
