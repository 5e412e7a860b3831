import { simplifyRoute } from '../simplifyRoute';

const ROUTE = Array.from({ length: 5000 }, (_, index) => ({
  lat: 46 + index * 1e-4,
  lng: 10 + Math.sin(index / 5) * 1e-3,
}));

describe('simplifyRoute', () => {
  it('returns at most maxPointCount points', () => {
    expect(simplifyRoute(ROUTE, 1000).length).toBeLessThanOrEqual(1000);
  });

  it('retains the first and last point', () => {
    const simplified = simplifyRoute(ROUTE, 40);

    expect([simplified[0], simplified.at(-1)]).toEqual([ROUTE[0], ROUTE.at(-1)]);
  });

  it('returns every point of a route within maxPointCount', () => {
    expect(simplifyRoute(ROUTE, 5000)).toEqual(ROUTE);
  });
});
