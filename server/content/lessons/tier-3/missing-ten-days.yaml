title: The Ten Days That Never Happened
tier: 3
steps:
  - read: Earth takes about 365 and a quarter days to orbit the Sun. Julius Caesar dealt with the quarter by adding a leap day every fourth year.
  - spell: Which Roman leader added the leap day?
    answer: Julius Caesar
    acceptedAnswers: [Caesar]
  - read: His year was about eleven minutes too long. Over the centuries the error piled up, and the calendar slipped away from the seasons.
  - spell: Spell "centuries".
    answer: centuries
  - read: In 1582, several countries switched to the Gregorian calendar. People went to bed on October 4 and woke on October 15. Many other calendars remain in use around the world.
  - spell: What is the new calendar called?
    answer: Gregorian
    acceptedAnswers: [Gregorian calendar]
  - spell: How many dates were skipped between October 4 and October 15?
    answer: 10
    acceptedAnswers: [ten]
  - read: We still drop three leap days every 400 years to keep in step.
  - spell: If you were given ten extra days, how would you spend them?
