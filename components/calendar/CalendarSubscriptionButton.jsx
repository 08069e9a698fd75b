const CalendarSubscriptionButton = () => null;

export default CalendarSubscriptionButton;
