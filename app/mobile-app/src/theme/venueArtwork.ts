import { isSubcategory, type Subcategory, type Venue, type VenueCategory } from '@rambla/core';
import type { ArtworkTint } from '@rambla/tokens';
import attraction from '../../assets/artwork/venues/attraction.webp';
import bakery from '../../assets/artwork/venues/bakery.webp';
import bank from '../../assets/artwork/venues/bank.webp';
import bar from '../../assets/artwork/venues/bar.webp';
import beauty from '../../assets/artwork/venues/beauty.webp';
import bicycles from '../../assets/artwork/venues/bicycles.webp';
import books from '../../assets/artwork/venues/books.webp';
import butcher from '../../assets/artwork/venues/butcher.webp';
import cafe from '../../assets/artwork/venues/cafe.webp';
import cinema from '../../assets/artwork/venues/cinema.webp';
import clothes from '../../assets/artwork/venues/clothes.webp';
import community from '../../assets/artwork/venues/community.webp';
import convenience from '../../assets/artwork/venues/convenience.webp';
import delicatessen from '../../assets/artwork/venues/delicatessen.webp';
import dentist from '../../assets/artwork/venues/dentist.webp';
import education from '../../assets/artwork/venues/education.webp';
import electronics from '../../assets/artwork/venues/electronics.webp';
import exchange from '../../assets/artwork/venues/exchange.webp';
import fastFood from '../../assets/artwork/venues/fast-food.webp';
import fitness from '../../assets/artwork/venues/fitness.webp';
import florist from '../../assets/artwork/venues/florist.webp';
import food from '../../assets/artwork/venues/food.webp';
import fuel from '../../assets/artwork/venues/fuel.webp';
import furniture from '../../assets/artwork/venues/furniture.webp';
import gallery from '../../assets/artwork/venues/gallery.webp';
import gifts from '../../assets/artwork/venues/gifts.webp';
import greengrocer from '../../assets/artwork/venues/greengrocer.webp';
import hairdresser from '../../assets/artwork/venues/hairdresser.webp';
import hardware from '../../assets/artwork/venues/hardware.webp';
import health from '../../assets/artwork/venues/health.webp';
import hotel from '../../assets/artwork/venues/hotel.webp';
import iceCream from '../../assets/artwork/venues/ice-cream.webp';
import jewellery from '../../assets/artwork/venues/jewellery.webp';
import landmark from '../../assets/artwork/venues/landmark.webp';
import laundry from '../../assets/artwork/venues/laundry.webp';
import library from '../../assets/artwork/venues/library.webp';
import mall from '../../assets/artwork/venues/mall.webp';
import monument from '../../assets/artwork/venues/monument.webp';
import motoring from '../../assets/artwork/venues/motoring.webp';
import museum from '../../assets/artwork/venues/museum.webp';
import music from '../../assets/artwork/venues/music.webp';
import nightlife from '../../assets/artwork/venues/nightlife.webp';
import office from '../../assets/artwork/venues/office.webp';
import optician from '../../assets/artwork/venues/optician.webp';
import other from '../../assets/artwork/venues/other.webp';
import park from '../../assets/artwork/venues/park.webp';
import pets from '../../assets/artwork/venues/pets.webp';
import pharmacy from '../../assets/artwork/venues/pharmacy.webp';
import post from '../../assets/artwork/venues/post.webp';
import publicService from '../../assets/artwork/venues/public-service.webp';
import repairs from '../../assets/artwork/venues/repairs.webp';
import restaurant from '../../assets/artwork/venues/restaurant.webp';
import service from '../../assets/artwork/venues/service.webp';
import shoes from '../../assets/artwork/venues/shoes.webp';
import shop from '../../assets/artwork/venues/shop.webp';
import sportsShop from '../../assets/artwork/venues/sports-shop.webp';
import stadium from '../../assets/artwork/venues/stadium.webp';
import stationery from '../../assets/artwork/venues/stationery.webp';
import supermarket from '../../assets/artwork/venues/supermarket.webp';
import theatre from '../../assets/artwork/venues/theatre.webp';
import toys from '../../assets/artwork/venues/toys.webp';
import travel from '../../assets/artwork/venues/travel.webp';
import wine from '../../assets/artwork/venues/wine.webp';
import worship from '../../assets/artwork/venues/worship.webp';

export interface Artwork {
  image: number;
  tint: ArtworkTint;
}

const categoryArtwork: Record<VenueCategory, Artwork> = {
  shop: { image: shop, tint: 'rose' },
  service: { image: service, tint: 'blue' },
  attraction: { image: attraction, tint: 'sand' },
  food: { image: food, tint: 'peach' },
  other: { image: other, tint: 'teal' },
};

const subcategoryArtwork: Record<Subcategory, Artwork> = {
  restaurant: { image: restaurant, tint: 'peach' },
  cafe: { image: cafe, tint: 'sand' },
  bar: { image: bar, tint: 'sand' },
  fastFood: { image: fastFood, tint: 'peach' },
  iceCream: { image: iceCream, tint: 'rose' },
  bakery: { image: bakery, tint: 'sand' },
  convenience: { image: convenience, tint: 'teal' },
  supermarket: { image: supermarket, tint: 'blue' },
  butcher: { image: butcher, tint: 'rose' },
  greengrocer: { image: greengrocer, tint: 'teal' },
  delicatessen: { image: delicatessen, tint: 'peach' },
  wine: { image: wine, tint: 'rose' },
  clothes: { image: clothes, tint: 'violet' },
  shoes: { image: shoes, tint: 'peach' },
  jewellery: { image: jewellery, tint: 'violet' },
  books: { image: books, tint: 'teal' },
  stationery: { image: stationery, tint: 'blue' },
  gifts: { image: gifts, tint: 'rose' },
  toys: { image: toys, tint: 'teal' },
  florist: { image: florist, tint: 'rose' },
  electronics: { image: electronics, tint: 'violet' },
  furniture: { image: furniture, tint: 'sand' },
  hardware: { image: hardware, tint: 'blue' },
  sportsShop: { image: sportsShop, tint: 'teal' },
  bicycles: { image: bicycles, tint: 'blue' },
  music: { image: music, tint: 'violet' },
  mall: { image: mall, tint: 'violet' },
  pharmacy: { image: pharmacy, tint: 'teal' },
  health: { image: health, tint: 'blue' },
  dentist: { image: dentist, tint: 'blue' },
  optician: { image: optician, tint: 'sand' },
  pets: { image: pets, tint: 'peach' },
  hairdresser: { image: hairdresser, tint: 'blue' },
  beauty: { image: beauty, tint: 'rose' },
  laundry: { image: laundry, tint: 'teal' },
  bank: { image: bank, tint: 'blue' },
  exchange: { image: exchange, tint: 'teal' },
  post: { image: post, tint: 'sand' },
  travel: { image: travel, tint: 'peach' },
  hotel: { image: hotel, tint: 'violet' },
  motoring: { image: motoring, tint: 'blue' },
  fuel: { image: fuel, tint: 'peach' },
  fitness: { image: fitness, tint: 'violet' },
  repairs: { image: repairs, tint: 'sand' },
  museum: { image: museum, tint: 'blue' },
  gallery: { image: gallery, tint: 'violet' },
  theatre: { image: theatre, tint: 'rose' },
  cinema: { image: cinema, tint: 'violet' },
  nightlife: { image: nightlife, tint: 'violet' },
  landmark: { image: landmark, tint: 'sand' },
  monument: { image: monument, tint: 'blue' },
  park: { image: park, tint: 'teal' },
  worship: { image: worship, tint: 'violet' },
  stadium: { image: stadium, tint: 'blue' },
  library: { image: library, tint: 'peach' },
  education: { image: education, tint: 'blue' },
  publicService: { image: publicService, tint: 'teal' },
  community: { image: community, tint: 'rose' },
  office: { image: office, tint: 'sand' },
};

export function getVenueArtwork(venue: Pick<Venue, 'category' | 'subcategory'>): Artwork {
  return isSubcategory(venue.subcategory)
    ? subcategoryArtwork[venue.subcategory]
    : categoryArtwork[venue.category];
}
