import Megaphone from "lucide-react-native/icons/megaphone";
import { useState } from "react";

import Screen from "@/components/navigation/Screen";
import AnnouncementCard from "@/components/news/AnnouncementCard";
import QueryList from "@/components/query/QueryList";
import ChipGroup from "@/components/ui/ChipGroup";
import NoMatchesState from "@/components/ui/NoMatchesState";
import StateView from "@/components/ui/StateView";
import { CATEGORIES } from "@/constants/categories";
import { useAnnouncementList } from "@/hooks/useAnnouncements";

const CATEGORY_OPTIONS = [
  { value: null, label: "All" },
  ...Object.entries(CATEGORIES).map(([value, { label }]) => ({ value, label })),
];

const NewsScreen = () => {
  const [category, setCategory] = useState(null);
  const query = useAnnouncementList(category);

  const emptyState = category ? (
    <NoMatchesState
      icon={CATEGORIES[category].icon}
      title={`Nothing in ${CATEGORIES[category].label}`}
      message="There's no news in this category yet."
      clearLabel="Show all news"
      onClear={() => setCategory(null)}
    />
  ) : (
    <StateView
      icon={Megaphone}
      title="No news yet"
      message="Announcements from the department will appear here."
    />
  );

  return (
    <Screen title="News" leading="menu">
      <QueryList
        query={query}
        header={
          <ChipGroup
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        }
        renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
        emptyState={emptyState}
      />
    </Screen>
  );
};

export default NewsScreen;
