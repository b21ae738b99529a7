export { PeopleScreen as default } from '@/components/admin/people/people-screen';
