title: Cloth You Can Read
tier: 2
steps:
  - read: Kente is a brilliant cloth woven by the Asante and Ewe peoples of Ghana. A legend says that the first weavers learned by watching a spider.
  - spell: In the legend, which creature taught the weavers?
    answer: spider
    acceptedAnswers: [a spider, the spider]
  - spell: Which country is kente from?
    answer: Ghana
  - read: It is woven in strips about four inches wide, which are then sewn edge to edge.
  - spell: How many inches wide are six of those strips together?
    answer: 24
    acceptedAnswers: [twenty-four]
  - read: Each pattern has a name, and many stand for a proverb or an event. Once linked with royalty, kente is now worn at weddings and graduations around the world.
  - spell: Spell "pattern".
    answer: pattern
  - spell: What message would you want your clothes to carry?
