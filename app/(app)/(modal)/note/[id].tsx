export { NoteScreen as default } from '@/screens/notes/NoteScreen';
