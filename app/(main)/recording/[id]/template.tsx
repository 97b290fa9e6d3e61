export { TemplateTab as default } from '@/components/detail/template/TemplateTab';
