export { NewerDatabaseError } from '@/data/database';
