import { createPlanStore } from './planStore';

export const plan = createPlanStore();
