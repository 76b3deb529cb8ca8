export { MemosScreen as default } from '@/components/memos/memos-screen';
