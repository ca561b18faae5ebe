export { RulesScreen as default } from '@/features/legal/RulesScreen';
