export { MealTimesScreen as default } from '@/presentation/settings/meal-times-screen';
