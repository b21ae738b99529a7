export { CollegeScreen as default } from '@/components/admin/college/college-screen';
