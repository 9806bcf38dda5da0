export { NewScenarioScreen as default } from '@/screens/scenarios/NewScenarioScreen';
