export { SignalTab as default } from '@/components/detail/signal/SignalTab';
