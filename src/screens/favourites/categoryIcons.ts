import {
  CoffeeIcon,
  FootprintsIcon,
  type Icon,
  SofaIcon,
  StarIcon,
  UtensilsIcon,
} from '@components/ui/icons';
import type { FavouriteCategory } from '@domain/favourite';

export const CATEGORY_ICONS: Record<FavouriteCategory, Icon> = {
  food: UtensilsIcon,
  drink: CoffeeIcon,
  comfort: SofaIcon,
  activity: FootprintsIcon,
  other: StarIcon,
};
