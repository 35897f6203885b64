export { FirstLaunchScreen as default } from '@/components/shell/FirstLaunchScreen';
