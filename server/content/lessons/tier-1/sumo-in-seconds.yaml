title: A Match in Seconds
tier: 1
steps:
  - read: Sumo is a form of wrestling from Japan with roots in religious ritual. Before a match, wrestlers toss salt to purify the ring.
  - spell: What do the wrestlers toss?
    answer: salt
  - read: The main rule is simple. You lose if you leave the ring or touch the ground with anything but the soles of your feet. Many matches end in seconds.
  - spell: Spell "ring".
    answer: ring
  - read: Professional sumo has no weight classes, so a smaller wrestler must win by speed and timing. Top wrestlers face one rival a day for fifteen days.
  - spell: How many days does a tournament last for top wrestlers?
    answer: 15
    acceptedAnswers: [fifteen]
  - spell: What makes a contest fair?
