title: Where Does a Tree Come From?
tier: 3
steps:
  - read: In the 1600s, Jan van Helmont planted a five-pound willow in a pot. Five years later it weighed 169 pounds, yet the soil had lost only two ounces.
  - spell: "From 5 pounds to 169: how many pounds did the tree gain?"
    answer: 164
    acceptedAnswers: [one hundred sixty-four, one hundred and sixty-four]
  - read: He decided that the tree was made from water. He was partly right. Most of dry wood comes from carbon dioxide, a gas that leaves take from the air.
  - spell: Which gas supplies most of dry wood?
    answer: carbon dioxide
    acceptedAnswers: [CO2]
  - read: Using sunlight, leaves turn that gas and water into sugar and release oxygen. The process is photosynthesis. A forest is, in large part, air made solid.
  - spell: Spell "photosynthesis".
    answer: photosynthesis
  - spell: Which true fact do you find hardest to believe?
