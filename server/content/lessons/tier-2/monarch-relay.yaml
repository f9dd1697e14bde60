title: A Journey Longer Than a Life
tier: 2
steps:
  - read: Each fall, monarch butterflies leave Canada and the United States and fly up to 3,000 miles to mountain forests in Mexico. None of them has been there before.
  - spell: In which country do they spend the winter?
    answer: Mexico
  - spell: Up to how many miles do they fly?
    answer: 3000
    acceptedAnswers: [three thousand]
  - read: They steer by the sun, using a body clock in their antennae. On arrival they cluster so thickly that branches bend.
  - spell: Spell "cluster".
    answer: cluster
  - read: The trip north is a relay of several generations. Each lays its eggs on milkweed, the only kind of plant that the caterpillars eat.
  - spell: On which plant do monarchs lay eggs?
    answer: milkweed
  - spell: What would you start even if someone else had to finish it?
