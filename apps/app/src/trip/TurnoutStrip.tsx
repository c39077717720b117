import { countPeople } from '@tripspan/core';
import { tilePaths } from './status-shapes';
import { StatusTiles } from './StatusTiles';
import { TURNOUT_ORDER, type Turnout } from './turnout';

const HEIGHT = 18;
const GAP = 3;
const NARROWEST = 16;

/** A tile for each person or, where they would be too thin to read, a bar for each status. */
export function TurnoutStrip({ turnout, width }: { turnout: Turnout; width: number }) {
  const { members, peopleCount } = turnout;
  const groups = TURNOUT_ORDER.map((status) => ({ status, people: countPeople(members[status]) }));
  const tiles =
    peopleCount * (NARROWEST + GAP) <= width
      ? groups.flatMap(({ status, people }) =>
          Array.from({ length: people }, () => ({ status, people: 1 })),
        )
      : groups.filter(({ people }) => people > 0);

  const widthPerPerson = (width + GAP - tiles.length * (NARROWEST + GAP)) / peopleCount;
  const boxAt = (index: number) => {
    const peopleBefore = tiles.slice(0, index).reduce((sum, { people }) => sum + people, 0);
    return {
      x: index * (NARROWEST + GAP) + peopleBefore * widthPerPerson,
      y: 0,
      width: NARROWEST + tiles[index]!.people * widthPerPerson,
      height: HEIGHT,
    };
  };
  const paths = tilePaths(
    tiles.map(({ status }) => status),
    boxAt,
    6,
  );
  return <StatusTiles stretch paths={paths} width={width} height={HEIGHT} />;
}
