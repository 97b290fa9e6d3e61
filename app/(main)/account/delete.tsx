export { DeleteCloudDataScreen as default } from '@/components/account/DeleteCloudDataScreen';
