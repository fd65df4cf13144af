// Written by `npm run maps`.

type MapImage = { image: number; thumbnail: number; width: number; height: number };

export const MAP_IMAGES: Record<number, MapImage> = {
  1: {
    image: require('../../assets/maps/01-patriarchs.webp'),
    thumbnail: require('../../assets/maps/thumbnails/01-patriarchs.webp'),
    width: 2400,
    height: 3600,
  },
  2: {
    image: require('../../assets/maps/02-land.webp'),
    thumbnail: require('../../assets/maps/thumbnails/02-land.webp'),
    width: 2400,
    height: 3636,
  },
  3: {
    image: require('../../assets/maps/03-exodus.webp'),
    thumbnail: require('../../assets/maps/thumbnails/03-exodus.webp'),
    width: 2400,
    height: 2832,
  },
  4: {
    image: require('../../assets/maps/04-conquest.webp'),
    thumbnail: require('../../assets/maps/thumbnails/04-conquest.webp'),
    width: 2400,
    height: 3828,
  },
  5: {
    image: require('../../assets/maps/05-tribes.webp'),
    thumbnail: require('../../assets/maps/thumbnails/05-tribes.webp'),
    width: 2400,
    height: 3624,
  },
  6: {
    image: require('../../assets/maps/06-david-and-solomon.webp'),
    thumbnail: require('../../assets/maps/thumbnails/06-david-and-solomon.webp'),
    width: 2400,
    height: 4080,
  },
  7: {
    image: require('../../assets/maps/07-israel-and-judah.webp'),
    thumbnail: require('../../assets/maps/thumbnails/07-israel-and-judah.webp'),
    width: 2400,
    height: 3636,
  },
  8: {
    image: require('../../assets/maps/08-assyria-and-babylon.webp'),
    thumbnail: require('../../assets/maps/thumbnails/08-assyria-and-babylon.webp'),
    width: 2400,
    height: 3672,
  },
  9: {
    image: require('../../assets/maps/09-persia.webp'),
    thumbnail: require('../../assets/maps/thumbnails/09-persia.webp'),
    width: 2400,
    height: 3360,
  },
  10: {
    image: require('../../assets/maps/10-old-testament-jerusalem.webp'),
    thumbnail: require('../../assets/maps/thumbnails/10-old-testament-jerusalem.webp'),
    width: 2400,
    height: 3276,
  },
  11: {
    image: require('../../assets/maps/11-land-of-jesus.webp'),
    thumbnail: require('../../assets/maps/thumbnails/11-land-of-jesus.webp'),
    width: 2400,
    height: 3804,
  },
  12: {
    image: require('../../assets/maps/12-galilee.webp'),
    thumbnail: require('../../assets/maps/thumbnails/12-galilee.webp'),
    width: 2400,
    height: 3024,
  },
  13: {
    image: require('../../assets/maps/13-jerusalem-of-jesus.webp'),
    thumbnail: require('../../assets/maps/thumbnails/13-jerusalem-of-jesus.webp'),
    width: 2400,
    height: 2976,
  },
  14: {
    image: require('../../assets/maps/14-early-church.webp'),
    thumbnail: require('../../assets/maps/thumbnails/14-early-church.webp'),
    width: 2400,
    height: 3732,
  },
  15: {
    image: require('../../assets/maps/15-paul-first-and-second.webp'),
    thumbnail: require('../../assets/maps/thumbnails/15-paul-first-and-second.webp'),
    width: 2400,
    height: 3936,
  },
  16: {
    image: require('../../assets/maps/16-paul-third-and-rome.webp'),
    thumbnail: require('../../assets/maps/thumbnails/16-paul-third-and-rome.webp'),
    width: 2400,
    height: 3948,
  },
  17: {
    image: require('../../assets/maps/17-seven-churches.webp'),
    thumbnail: require('../../assets/maps/thumbnails/17-seven-churches.webp'),
    width: 2400,
    height: 2916,
  },
};
