import { buildAnnouncement, buildDeadline, buildEvent } from "@/tests/factories/content";
import { CLOCK, getOffsetTime } from "@/tests/support/times";
import { selectHomeContent } from "@/utils/homeSections";

const selectContent = ({ announcements = [], deadlines = [], events = [] }) =>
  selectHomeContent(
    { announcements, urgentAnnouncements: announcements, deadlines, events },
    CLOCK,
  );

it.each([
  { days: -6, pinned: false, expectedCounts: [1, 0] },
  { days: -8, pinned: false, expectedCounts: [0, 1] },
  { days: -8, pinned: true, expectedCounts: [1, 0] },
])(
  "puts an urgent item from day $days with pinned=$pinned in one section",
  ({ days, pinned, expectedCounts }) => {
    const announcements = [
      buildAnnouncement({ category: "urgent", pinned, publishedAt: getOffsetTime({ days }) }),
    ];

    const { urgentAnnouncements, latestAnnouncements } = selectContent({ announcements });

    expect([urgentAnnouncements.length, latestAnnouncements.length]).toEqual(expectedCounts);
  },
);

it("selects the five newest announcements, whether or not an older one is pinned", () => {
  const announcements = [9, 1, 2, 3, 4, 5].map((age) =>
    buildAnnouncement({ pinned: age === 9, publishedAt: getOffsetTime({ days: -age }) }),
  );

  expect(selectContent({ announcements }).latestAnnouncements).toEqual(announcements.slice(1));
});

it("selects the deadlines of the next seven days", () => {
  const deadlines = [-1, 1, 7, 8].map((days) => buildDeadline({ dueAt: getOffsetTime({ days }) }));

  expect(selectContent({ deadlines }).deadlines).toEqual(deadlines.slice(1, 3));
});

it("selects the events in progress and of the next seven days", () => {
  const events = [-3, -1, 7 * 24, 8 * 24].map((hours) =>
    buildEvent({ startAt: getOffsetTime({ hours }) }),
  );

  expect(selectContent({ events }).events).toEqual(events.slice(1, 3));
});
