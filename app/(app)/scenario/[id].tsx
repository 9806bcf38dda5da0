export { ScenarioScreen as default } from '@/screens/scenarios/ScenarioScreen';
