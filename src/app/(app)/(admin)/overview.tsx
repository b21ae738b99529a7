export { OverviewScreen as default } from '@/components/admin/overview/overview-screen';
