title: The City That Named a Country
tier: 3
steps:
  - read: Between about 1100 and 1450, ancestors of the Shona people built a stone city in southern Africa. Its Great Enclosure has walls over thirty feet high, stacked without mortar.
  - spell: What is the structure with the high walls called?
    answer: Great Enclosure
    acceptedAnswers: [the Great Enclosure]
  - read: The city traded gold and ivory through ports on the Indian Ocean. Diggers have found porcelain from China in its ruins.
  - spell: What has been found there from China?
    answer: porcelain
    acceptedAnswers: [pottery, ceramics]
  - read: "Colonial rulers insisted that outsiders must have built it, even after archaeologists proved otherwise. At independence in 1980, the nation took the city's name: Zimbabwe."
  - spell: Spell "independence".
    answer: independence
  - spell: In what year did the nation take that name?
    answer: 1980
  - read: Carved stone birds were found among the ruins. One of them now appears on the national flag.
  - spell: Who should get to tell the story of a people?
