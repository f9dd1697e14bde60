title: The Bird With Two Summers
tier: 1
steps:
  - read: The Arctic tern weighs about as much as a small apple. Each year it flies from the far north to the edge of Antarctica and back.
  - spell: Spell "tern".
    answer: tern
  - read: Tiny trackers showed that terns do not fly straight. They follow the wind in great curves, covering about 44,000 miles a year and diving for fish on the way.
  - spell: What do terns follow on their curved route?
    answer: wind
    acceptedAnswers: [the wind, winds]
  - spell: What do they dive for?
    answer: fish
  - read: Because it catches summer at both ends of the planet, a tern may see more daylight than any other animal. Some keep this up for thirty years.
  - spell: At two summers a year, how many summers is that in 30 years?
    answer: 60
    acceptedAnswers: [sixty]
  - spell: Which season would you follow around the world, and why?
