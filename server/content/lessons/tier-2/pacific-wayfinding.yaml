title: Crossing an Ocean Without a Map
tier: 2
steps:
  - read: Long before European ships arrived, Polynesian sailors settled islands across the Pacific. They steered by the stars, the swell of the sea and the flight of birds.
  - spell: Which ocean did they cross?
    answer: Pacific
    acceptedAnswers: [the Pacific, Pacific Ocean]
  - read: Some scholars claimed that they had only drifted there by luck. In 1976, a crew in Hawaii set out to answer them in a traditional canoe with two hulls.
  - spell: Spell "canoe".
    answer: canoe
  - spell: How many hulls did it have?
    answer: 2
    acceptedAnswers: [two]
  - read: Mau Piailug, a navigator from Micronesia, guided them with no instruments. After about a month and some 2,500 miles, they reached Tahiti. Thousands crowded the shore.
  - spell: Which island did they reach?
    answer: Tahiti
  - spell: What would you like to prove to someone who doubts it?
