export { ScribeScreen as default } from '@/screens/notes/NoteListScreen';
