export { DronesScreen as default } from '@/components/drones/DronesScreen';
