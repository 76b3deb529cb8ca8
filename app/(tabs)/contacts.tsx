export { ContactIndexScreen as default } from '@/components/contact-index/contact-index-screen';
