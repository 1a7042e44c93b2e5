import { getHomeCamera } from './camera';

const VIEWPORT = { width: 400, height: 600 };

describe('getHomeCamera', () => {
  it('centres a small tree at full size', () => {
    expect(getHomeCamera(VIEWPORT, { width: 200, height: 100 }, { x: 0, y: 0 }, 1)).toEqual({
      x: 100,
      y: 250,
      zoom: 1,
    });
  });

  it('centres the viewer of a wide tree at a readable size', () => {
    const { x, zoom } = getHomeCamera(
      VIEWPORT,
      { width: 5000, height: 100 },
      { x: 2000, y: 50 },
      1,
    );

    expect(zoom).toBe(0.76);
    expect(x + 2000 * zoom).toBeCloseTo(200);
  });

  it('zooms in for larger text', () => {
    expect(getHomeCamera(VIEWPORT, { width: 200, height: 100 }, { x: 0, y: 0 }, 1.3).zoom).toBe(
      1.3,
    );
  });
});
