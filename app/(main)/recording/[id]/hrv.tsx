export { HrvTab as default } from '@/components/detail/hrv/HrvTab';
